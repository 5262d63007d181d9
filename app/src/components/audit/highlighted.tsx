import { splitByMatches } from '@safety/domain/audit/matching';
import type { ReactNode } from 'react';
// The plain Text, which takes its size and weight from the one around it.
import { Text } from 'react-native';

/** Goes inside a Text. */
export function Highlighted({ text, q }: { text: string; q: string | undefined }): ReactNode {
  if (!q) return text;
  return splitByMatches(text, q).map((stretch, index) =>
    stretch.matches ? (
      <Text key={index} testID="match" className="bg-selection-solid text-on-solid">
        {stretch.text}
      </Text>
    ) : (
      stretch.text
    ),
  );
}
