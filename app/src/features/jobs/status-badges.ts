export const STATUS_BADGES = {
  open: { label: 'Open', tone: 'green', icon: 'checkmark-circle' },
  closed: { label: 'Closed', tone: 'gray', icon: 'lock-closed' },
} as const;
