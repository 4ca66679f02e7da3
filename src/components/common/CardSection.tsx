import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

interface CardSectionProps extends ComponentProps<typeof Card> {
  title: string;
}

/** A `Card` under its heading. */
export function CardSection({ title, ...cardProps }: CardSectionProps): ReactElement {
  return (
    <View>
      <SectionHeading title={title} isPadded={false} />
      <Card {...cardProps} />
    </View>
  );
}
