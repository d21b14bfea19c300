import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useEncoderState } from '../hooks';

const ADVICE = {
  loading: 'Its model of meaning (23 MB) is loading.',
  missing: 'Give the server access to huggingface.co once, or set ENCODER_DIR, and restart it.',
  off: 'Its model of meaning is switched off by ENCODER=off.',
};

export function EncoderNotice(): ReactNode {
  const encoder = useEncoderState();
  if (!encoder || encoder.state === 'ready') return null;
  const cause = encoder.reason ? `Its model of meaning is missing: ${encoder.reason} ` : '';
  return (
    <Notice
      tone={encoder.state === 'missing' ? 'warning' : 'info'}
      title="The assistant finds facts by their own words only"
      message={`${cause}${ADVICE[encoder.state]}`}
    />
  );
}
