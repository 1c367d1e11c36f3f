import { useState } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

/** A sheet that asks before it closes while `hasChanges` is true. */
export function FormSheet({ hasChanges, onClose, ...props }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...props}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      <DiscardSheet
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
