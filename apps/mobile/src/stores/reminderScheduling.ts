// SCAFFOLD
export function startReminderScheduling(_core: unknown): void {}
