import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { DownloadState } from '@/domain/downloads/Download';
import { useTheme } from '@/theme';
import { Icon } from '../common';

const RING = { cx: 12, cy: 12, r: 9.5, strokeWidth: 2.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

const STATUS_ICONS = {
  waiting: { name: 'schedule', color: 'textSecondary' },
  failed: { name: 'error-outline', color: 'error' },
  downloaded: { name: 'download-done', color: 'success' },
} as const;

interface DownloadGlyphProps {
  state: DownloadState | undefined;
  size?: number;
}

export function DownloadGlyph({ state, size = 24 }: DownloadGlyphProps): ReactNode {
  const { colors } = useTheme();
  if (!state) return <Icon name="download" size={size} />;
  if (state.status !== 'downloading') return <Icon {...STATUS_ICONS[state.status]} size={size} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle {...RING} stroke={colors.primary} strokeOpacity={0.2} />
      <Circle
        {...RING}
        stroke={colors.primary}
        strokeLinecap="round"
        strokeDasharray={[state.fraction * RING_LENGTH, RING_LENGTH]}
        transform="rotate(-90 12 12)"
      />
      <Rect x={9} y={9} width={6} height={6} rx={1} fill={colors.primary} />
    </Svg>
  );
}
