import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { useStyles } from './styles';

const ANSWERS = ['approve', 'decline'] as const;

export type RequestAnswer = (typeof ANSWERS)[number];

interface AnswerButtonsProps {
  disabled: boolean;
  getButtonProps: (answer: RequestAnswer) => ButtonProps;
}

export function AnswerButtons({ disabled, getButtonProps }: AnswerButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {ANSWERS.map((answer) => (
        <Button
          key={answer}
          variant={answer === 'approve' ? 'primary' : 'secondary'}
          isCompact
          requiresConnection
          disabled={disabled}
          style={styles.button}
          {...getButtonProps(answer)}
        />
      ))}
    </View>
  );
}
