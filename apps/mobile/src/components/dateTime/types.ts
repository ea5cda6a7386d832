export interface DateTimeInputProps {
  mode: "date" | "time";
  /** Read by screen readers, and the title of the picker. */
  label: string;
  /** `yyyy-MM-dd` for a date, `HH:mm` for a time. It belongs to no time zone. */
  value: string;
  /** Bounds of a date, as `yyyy-MM-dd`. A browser lets the user type past them. */
  min?: string;
  max?: string;
  /** The date that reads "Today". The device's date by default. */
  today?: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}
