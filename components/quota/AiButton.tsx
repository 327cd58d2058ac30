import type { AiFeature } from '@renolark/contract';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAiAccess } from '@/hooks/quota/useAiAccess';

/** A button for an AI action: disabled offline, and leading to Plans or the upgrade sheet when locked. */
export function AiButton({
  feature,
  icon,
  onPress,
  ...buttonProps
}: ButtonProps & { feature: AiFeature }): ReactElement {
  const { lock, needsPlan, requestAccess } = useAiAccess(feature);
  function handlePress(): void {
    if (requestAccess()) onPress();
  }
  return (
    <Button
      icon={needsPlan ? 'lock-closed-outline' : icon}
      isDisabled={lock === 'offline'}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
