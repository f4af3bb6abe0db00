import { asciiAt, viewOf } from '@/utils/bytes';

const COMPONENTS_BY_SPACE: Record<string, number | undefined> = { GRAY: 1, 'RGB ': 3, CMYK: 4 };

/** How many colours an ICC profile describes; nothing where it is damaged or cut short. */
export function profileComponents(profile: Uint8Array): number | undefined {
  const whole = asciiAt(profile, 36, 4) === 'acsp' && viewOf(profile).getUint32(0) <= profile.length;
  return whole ? COMPONENTS_BY_SPACE[asciiAt(profile, 16, 4)] : undefined;
}
