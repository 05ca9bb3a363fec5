import { Text, useWindowDimensions, View } from 'react-native';
import type { CustomTextualRenderer } from 'react-native-render-html';

import { extractText } from './extractText';

const BASELINE_CHARACTERS = '0123456789+-−=()';

const SCRIPTS = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', offsetY: -6 },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', offsetY: 4 },
};

const SMALL_TEXT_STYLE = { fontSize: 11, lineHeight: 12 };

/**
 * Renders `sup` and `sub`. Nested `Text` cannot leave the baseline on a phone, where 10⁹ would read
 * as 109. Numbers therefore use Unicode's own characters, and other text a shifted inline view.
 */
export const ScriptRenderer: CustomTextualRenderer = ({ tnode, style }) => {
  const { fontScale } = useWindowDimensions();
  const { characters, offsetY } = tnode.tagName === 'sup' ? SCRIPTS.sup : SCRIPTS.sub;
  const text = extractText(tnode);
  const glyphs = [...text].map((character) => characters[BASELINE_CHARACTERS.indexOf(character)]);

  if (glyphs.every(Boolean)) {
    return <Text style={style}>{glyphs.join('')}</Text>;
  }
  return (
    <Text style={style}>
      <View>
        <Text
          style={[style, SMALL_TEXT_STYLE, { transform: [{ translateY: offsetY * fontScale }] }]}
        >
          {text}
        </Text>
      </View>
    </Text>
  );
};
