import { createRegisterActions } from '../../src/sync/registerActions';
import { advanceUntil } from './advanceUntil';
import { countFault } from './faultCounts';
import type { SimulatedPhone } from './SimulatedPhone';
import type { SimulationContext } from './types';

const MAX_CLOCK_SKEW_MS = 2 * 3_600_000;
/** Each kind of phone fault starts about once in this many rounds. */
const PHONE_FAULT_INTERVAL = 25;
const MAX_PHONE_FAULT_ROUNDS = 40;
/** Each kind of server fault starts about once in this many rounds. */
const SERVER_FAULT_INTERVAL = 250;
const MAX_SERVER_FAULT_ROUNDS = 20;

/** Called with `true` to start the fault, and with `false` to end it. */
type FaultSwitch = (isActive: boolean) => unknown;

export interface ScheduledAction {
  round: number;
  runAction: () => unknown;
}

function createPhoneFaults(
  { random }: SimulationContext,
  phone: SimulatedPhone,
): Record<string, FaultSwitch> {
  const clockSkewMs = random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
  return {
    offlinePeriod: (isActive): void => {
      phone.setOffline(isActive);
    },
    restart: (isActive) => isActive && phone.restartApp(),
    clockSkew: (isActive): void => {
      phone.clockSkewMs = isActive ? clockSkewMs : 0;
    },
    storageOutage: (isActive): void => {
      phone.isStorageFailing = isActive;
    },
    closedRegister: (isActive): Promise<unknown> => {
      const { closeRegister, reopenRegister } = createRegisterActions(phone.device, phone.bazaarId);
      // Both reject during a storage outage, and take effect regardless.
      return Promise.allSettled([isActive ? closeRegister(null) : reopenRegister()]);
    },
  };
}

function createServerFaults({ cluster, random }: SimulationContext): Record<string, FaultSwitch> {
  const serverIndex = random.drawInteger(0, cluster.serverPorts.length - 1);
  return {
    killedServer: (isActive) =>
      (isActive ? cluster.killServer : cluster.restartServer)(serverIndex),
    postgresOutage: cluster.postgresProxy.setDisabled,
    redisOutage: cluster.redisProxy.setDisabled,
  };
}

/** Selling continues during the dump. Everything that the server receives after it is lost. */
function scheduleBackup(context: SimulationContext, roundCount: number): ScheduledAction[] {
  const { clock, cluster, phones, faultCounts } = context;
  let backup: Promise<Buffer>;

  async function restoreBackup(): Promise<void> {
    await advanceUntil(clock, 'a register with an empty queue', () =>
      phones.some((phone) => !phone.sellingBlock && phone.state.queue.length === 0),
    );
    countFault(faultCounts, 'saleMissingFromBackup', await cluster.restoreDatabase(await backup));
  }

  return [
    {
      round: roundCount * 0.4,
      runAction: (): void => {
        backup = cluster.dumpDatabase();
      },
    },
    { round: roundCount * 0.6, runAction: () => backup },
    { round: roundCount - 1, runAction: restoreBackup },
  ];
}

/** Returns the actions in order of their rounds. Every fault ends before `roundCount`. */
export function drawFaultSchedule(
  context: SimulationContext,
  roundCount: number,
): ScheduledAction[] {
  const { options, phones, random, faultCounts } = context;
  const actions: ScheduledAction[] = [];

  function scheduleFault(
    kind: string,
    setActive: FaultSwitch,
    startRound: number,
    endRound: number,
  ): void {
    function startFault(): unknown {
      countFault(faultCounts, kind);
      return setActive(true);
    }
    actions.push(
      { round: startRound, runAction: startFault },
      { round: Math.min(endRound, roundCount - 1), runAction: () => setActive(false) },
    );
  }

  for (let index = 0; index < roundCount / PHONE_FAULT_INTERVAL; index += 1) {
    // The faults of one draw hit one phone at about the same time, so that they overlap.
    const firstRound = random.drawInteger(0, roundCount - 1);
    for (const [kind, setActive] of Object.entries(
      createPhoneFaults(context, random.drawElement(phones)),
    )) {
      const startRound = (firstRound + random.drawInteger(0, MAX_PHONE_FAULT_ROUNDS)) % roundCount;
      scheduleFault(
        kind,
        setActive,
        startRound,
        startRound + random.drawInteger(1, MAX_PHONE_FAULT_ROUNDS),
      );
    }
  }

  // A server does not start without PostgreSQL, so each server fault has its own range of rounds.
  const serverFaults = Array.from({
    length: Math.ceil(roundCount / SERVER_FAULT_INTERVAL),
  }).flatMap(() => Object.entries(createServerFaults(context)));
  const rangeLength = Math.floor(roundCount / serverFaults.length);
  const maxDuration = Math.min(MAX_SERVER_FAULT_ROUNDS, rangeLength);
  for (const [index, [kind, setActive]] of serverFaults.entries()) {
    const startRound = index * rangeLength + random.drawInteger(0, rangeLength - maxDuration);
    scheduleFault(
      kind,
      setActive,
      startRound,
      startRound + random.drawInteger(Math.ceil(maxDuration / 2), maxDuration),
    );
  }
  if (options.shouldRestoreBackup) {
    actions.push(...scheduleBackup(context, roundCount));
  }

  return actions.sort((first, second) => first.round - second.round);
}
