/** Values are "2027-03-10" or "18:00" on the complex's wall clock, or empty until one is picked. */
export type PickerProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
  error?: string;
};
