type WriteFault = 'kill' | 'diskFull';

/** Stands between one run of the app and the phone's storage, and can end either at any write. */
export function powerSupply() {
  const never = new Promise<never>(() => {});
  let isOff = false;
  let onOff = () => {};
  let writes = 0;
  let fault: { kind: WriteFault; fromWrite: number } | null = null;
  const cues = new Map<number, () => void>();

  function kill(): void {
    isOff = true;
    onOff();
  }

  const read = async <Result>(act: () => Result): Promise<Result> => (isOff ? never : act());

  /** `tear` leaves what a write that was cut short would. Without it, the write needs no space. */
  async function write(act: () => void, tear?: () => void): Promise<void> {
    const due = !isOff && fault && writes >= fault.fromWrite ? fault.kind : null;
    const cue = cues.get(++writes);
    if (due) tear?.();
    if (due === 'diskFull' && tear) throw new Error('database or disk is full');
    if (due === 'kill') kill();
    await read(act);
    cue?.();
  }

  return {
    read,
    write,
    kill,
    killed: new Promise<void>((resolve) => (onOff = resolve)),
    isOff: () => isOff,
    writeCount: () => writes,
    failAfterWrites(count: number, kind: WriteFault): void {
      fault = { kind, fromWrite: writes + count };
    },
    afterWrites: (count: number, cue: () => void) => void cues.set(writes + count, cue),
    mend(): void {
      fault = null;
      cues.clear();
    },
  };
}
export type PowerSupply = ReturnType<typeof powerSupply>;
