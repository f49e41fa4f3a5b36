// SQLSTATE 08 (connection), 53 (resources), 55000 (closed) and 57P (shutdown), then the socket's own.
const LOSS_CODES = /^(08|53|55000|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH)/;
// pg gives these no code.
const LOSS_MESSAGES = /connection terminated|connection error|trying to connect/i;

export function isConnectionLoss(error: Error): boolean {
  return "code" in error ? LOSS_CODES.test(String(error.code)) : LOSS_MESSAGES.test(error.message);
}
