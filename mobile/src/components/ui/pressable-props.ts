import type { Ref } from 'react';
import type { PressableProps as NativeProps, View } from 'react-native';
import type { Disabling } from './useIsDisabled';

export type PressableProps = NativeProps & Pick<Disabling, 'writes'> & { ref?: Ref<View> };
