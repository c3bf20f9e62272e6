export const LAN_ERROR_STATUSES = {
  port_unavailable: 500,
} as const;
