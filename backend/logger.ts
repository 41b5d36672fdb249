export type LogEntry = { event: string } & Record<string, string | number>;
export type LogWriter = (entry: LogEntry) => void;

export function writeLogToStdout(entry: LogEntry): void {
  console.log(JSON.stringify({ time: new Date().toISOString(), ...entry }));
}
