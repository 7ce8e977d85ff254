// SCAFFOLD
export function useReminderNavigation(): void {}
