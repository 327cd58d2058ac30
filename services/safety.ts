import { safetyCheckResponseSchema, type SafetyWarning } from '@renolark/contract';
import { fetchJson } from './http';

export async function checkSafety(text: string): Promise<SafetyWarning[]> {
  const { safetyWarnings } = await fetchJson(safetyCheckResponseSchema, {
    method: 'POST',
    url: '/safety/check',
    data: { text },
  });
  return safetyWarnings;
}
