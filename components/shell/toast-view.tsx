import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { Toast } from '@/services/contract/views';
import { Touch } from '../ui/button';
import { useBottomInset } from '../ui/screen';
import { Text } from '../ui/text';

/** Above the tab bar, and above a chat's text box. */
const LIFT = 116;

export function ToastView({ toast, onHide }: { toast: Toast | null; onHide(): void }): ReactElement {
  const bottom = LIFT + useBottomInset();
  // Phones need to be told. A browser watches the status role, and so needs it there beforehand.
  useEffect(() => void (toast && AccessibilityInfo.announceForAccessibility(toast.text)), [toast]);
  return (
    <View role="status" pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ bottom }}>
      {toast && (
        <View className="min-h-11 max-w-full flex-row flex-wrap content-center items-center justify-end gap-x-5 rounded-large bg-toast px-5">
          <Text size="detail" tone="white" className="shrink py-2.5">
            {toast.text}
          </Text>
          {toast.actions?.map(({ label, run }) => (
            <Touch
              key={label}
              label={label}
              className="justify-center"
              onPress={() => {
                onHide();
                run();
              }}
            >
              <Text size="detail" tone="white" strong className="underline">
                {label}
              </Text>
            </Touch>
          ))}
        </View>
      )}
    </View>
  );
}
