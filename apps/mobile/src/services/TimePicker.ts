import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** Only its local hours and minutes matter. */
  value: Date;
  onChange(value: Date): void;
}

/** The platform's control for a time of day, for use inside a sheet. */
export type TimePicker = ComponentType<TimePickerProps>;
