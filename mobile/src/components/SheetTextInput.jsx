import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';

/**
 * A sheet's portal passes props on in an effect, one render late, and an input that is handed its
 * old text puts it back, moving the cursor. So what was typed stands in for that one render.
 */
export function SheetTextInput({ value, onChangeText, ...props }) {
  const [typed, setTyped] = useState(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- in step with the portal's own effect
  useEffect(() => setTyped(null), [typed]);

  return (
    <BottomSheetTextInput
      {...props}
      value={value === undefined ? value : (typed ?? value)}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}
