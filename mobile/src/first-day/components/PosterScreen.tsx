import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useComplex } from '@/complex';
import { Button, EmptyState, QueryState, Screen, toast } from '@/components/ui';
import { useFirstDay } from '../hooks';
import { HOW_PHONES_REACH_IT, PAGE, drawPoster } from '../poster';
import { PRINT_LABEL, printPoster } from '../print-poster';

export function PosterScreen(): ReactElement {
  const { name } = useComplex();
  const firstDay = useFirstDay();
  const address = firstDay.data?.public_url;
  const poster = address ? drawPoster(name, address) : null;
  return (
    <Screen
      title="Poster"
      backTo="/admin/first-day"
      footer={
        poster && (
          <Button
            label={PRINT_LABEL}
            icon="print-outline"
            onPress={() => printPoster(poster).catch(toast.error)}
          />
        )
      }
    >
      <QueryState query={firstDay}>
        {() =>
          poster ? (
            <View
              accessible
              role="img"
              aria-label={`A poster with a QR code of ${address}`}
              style={{ aspectRatio: PAGE.width / PAGE.height }}
              className="w-full max-w-[460px] self-center overflow-hidden rounded-card border border-line"
            >
              <SvgXml xml={poster} />
            </View>
          ) : (
            <EmptyState
              icon="qr-code-outline"
              title="No address for phones yet"
              message={HOW_PHONES_REACH_IT}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
