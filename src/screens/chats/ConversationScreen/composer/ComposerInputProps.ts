export interface ComposerInputProps {
  value: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => Promise<void>;
}
