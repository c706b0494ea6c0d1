import FontAwesome from '@expo/vector-icons/FontAwesome';
import { type Tone, usePalette } from '@/lib/theme/theme';

export type IconName = keyof typeof FontAwesome.glyphMap;

/** Always decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  tone = 'secondary',
  size = 16,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return <FontAwesome aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
