import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

/** The props of every control that selects one of several options. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
