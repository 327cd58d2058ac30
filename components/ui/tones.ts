export type StatusTone = 'brass' | 'caution' | 'fault' | 'ok' | 'note';
export type Tone = StatusTone | 'ink' | 'ink-soft' | 'ink-faint' | 'brass-ink';

// Tailwind finds only class names that are written out in full.
export const TEXT_CLASSES: Record<Tone, string> = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  'brass-ink': 'text-brass-ink',
  brass: 'text-brass',
  caution: 'text-caution',
  fault: 'text-fault',
  ok: 'text-ok',
  note: 'text-note',
};

export const WASH_CLASSES: Record<StatusTone, string> = {
  brass: 'bg-brass-wash',
  caution: 'bg-caution-wash',
  fault: 'bg-fault-wash',
  ok: 'bg-ok-wash',
  note: 'bg-note-wash',
};
