// Prints the figures of docs/desktop.md. Usage: npx tsx desktop/e2e/measureTrayApp.ts [reminderCount]
import fs from 'node:fs';
import os from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { addDays, toTimestamp } from '../../src/domain/calendar';
import { buildReminder } from '../../test/buildReminder';
import { buildLinuxApp } from '../scripts/buildDesktop';
import { DesktopSession } from './support/DesktopSession';
import { NotificationServer } from './support/NotificationServer';
import { TrayApp } from './support/TrayApp';
import { waitUntil } from './support/waitUntil';

const REMINDER_COUNT = Number(process.argv[2] ?? 100);
const CLICK_COUNT = 20;
const CLICK_INTERVAL_MS = 1000;
const PIXEL_POLL_INTERVAL_MS = 1;
const SETTLE_DURATION_MS = 30_000;
const IDLE_DURATION_MS = 60_000;
/** The unit of the CPU times in /proc/PID/stat. */
const CLOCK_TICK_MS = 10;

function readCpuTimeMs(pid: number) {
  const fields = fs.readFileSync(`/proc/${pid}/stat`, 'utf8').split(') ')[1].split(' ');
  const [userTicks, systemTicks] = fields.slice(11, 13).map(Number);
  return (userTicks + systemTicks) * CLOCK_TICK_MS;
}

/** Returns the proportional set size, which counts a page that processes share only once. */
function readMemoryMebibytes(pid: number) {
  const rollup = fs.readFileSync(`/proc/${pid}/smaps_rollup`, 'utf8');
  return Number(/^Pss: +(\d+)/m.exec(rollup)?.[1]) / 1024;
}

function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the sorted times from starting xdotool to the list's pixels being on the screen. */
async function measureClickTimesMs(session: DesktopSession, app: TrayApp) {
  const popoverBounds = await app.waitUntilOpen();
  const iconBounds = await app.getIconBounds();
  const isPainted = () => app.isListPainted(popoverBounds);
  const timesMs: number[] = [];
  while (timesMs.length < CLICK_COUNT) {
    await app.waitUntilOpen();
    await app.closePopover();
    await waitUntil('the list has left the screen', () => !isPainted());
    await setTimeout(CLICK_INTERVAL_MS);

    const startMs = performance.now();
    const click = session.clickCenter(iconBounds);
    await waitUntil('the list is painted', isPainted, PIXEL_POLL_INTERVAL_MS);
    timesMs.push(Math.round(performance.now() - startMs));
    await click;
  }
  return timesMs.sort((first, second) => first - second);
}

async function printFigures(session: DesktopSession) {
  const app = new TrayApp(session);
  const today = toTimestamp(Date.now()).slice(0, 10);
  app.writeReminders(
    Array.from({ length: REMINDER_COUNT }, (_, index) =>
      buildReminder({ text: `Reminder ${index}`, dueDate: addDays(today, index % 30) }),
    ),
  );
  const appProcess = await app.launch();
  const timesMs = await measureClickTimesMs(session, app);

  await app.waitUntilOpen();
  await app.closePopover();
  await setTimeout(SETTLE_DURATION_MS);
  const pids = appProcess.listProcessIds();
  const startCpuTimeMs = sumValues(pids.map(readCpuTimeMs));
  await setTimeout(IDLE_DURATION_MS);
  const cpuTimeMs = sumValues(pids.map(readCpuTimeMs)) - startCpuTimeMs;

  console.log(`${os.cpus().length} × ${os.cpus()[0].model}, load ${os.loadavg()[0]}`);
  console.log(`Reminders: ${REMINDER_COUNT}`);
  console.log(
    `Click to visible: median ${timesMs[CLICK_COUNT / 2]} ms, maximum ${timesMs.at(-1)} ms`,
  );
  console.log(`Idle CPU: ${((100 * cpuTimeMs) / IDLE_DURATION_MS).toFixed(2)}% of one core`);
  console.log(`Memory: ${Math.round(sumValues(pids.map(readMemoryMebibytes)))} MiB`);
}

async function measureTrayApp() {
  await buildLinuxApp();
  const session = new DesktopSession();
  try {
    await session.start();
    await session.startTray();
    await new NotificationServer(session).start();
    await printFigures(session);
  } finally {
    await session.stop();
  }
}

void measureTrayApp();
