export interface DateInputProps {
  /** A date is held as `2027-01-06` and a time as `08:30`. */
  mode: 'date' | 'time';
  label: string;
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** The first and last days on offer. */
  min?: string;
  max?: string;
  /** Offers a way to empty it again. */
  optional?: boolean;
  invalid?: boolean;
  testID?: string;
}
