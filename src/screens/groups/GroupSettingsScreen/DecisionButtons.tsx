import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { useStyles } from './styles';

const DECISIONS = ['approve', 'decline'] as const;

export type JoinRequestDecision = (typeof DECISIONS)[number];

interface DecisionButtonsProps {
  disabled: boolean;
  getButtonProps: (decision: JoinRequestDecision) => ButtonProps;
  /** Follows the two buttons. */
  children?: ReactNode;
}

export function DecisionButtons({
  disabled,
  getButtonProps,
  children,
}: DecisionButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {DECISIONS.map((decision) => (
        <Button
          key={decision}
          variant={decision === 'approve' ? 'primary' : 'secondary'}
          isCompact
          requiresConnection
          disabled={disabled}
          style={styles.button}
          {...getButtonProps(decision)}
        />
      ))}
      {children}
    </View>
  );
}
