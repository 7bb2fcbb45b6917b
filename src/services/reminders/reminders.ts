export interface Reminder {
  at: number;
  vehicleId: string;
  title: string;
  body: string;
}

/** Notifications scheduled on the device itself. */
export interface Reminders {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  replaceAll(reminders: Reminder[]): Promise<void>;
  /** Reports a tapped reminder, including the one that launched the app. Gives back a way to stop. */
  onOpened(listener: (vehicleId: string) => void): () => void;
}
