import { RuleTester } from 'eslint';
import nativeAriaRule from '../../../dev/lint/nativeAriaRule';

const IMPORTS = `
  import { ActivityIndicator, Modal, Switch, Text, View } from 'react-native';
  import { Image } from 'expo-image';
  import { Card } from '../../../src/components/common/Card';
`;

const buildCase = (element: string) => ({ name: element, code: IMPORTS + element });

const ruleTester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

ruleTester.run('native-aria', nativeAriaRule, {
  valid: [
    '<View aria-label="a" aria-live="polite" />',
    '<Text aria-label="a" />',
    '<Card aria-label="a" />',
    '<Switch accessibilityLabel="a" />',
    '<Card aria-current accessibilityState={{ selected: true }} />',
    '<AppText role="heading" aria-level={2} />',
  ].map(buildCase),
  invalid: [
    '<Switch aria-label="a" />',
    '<ActivityIndicator aria-label="a" />',
    '<Modal aria-label="a" />',
    '<Image aria-hidden />',
    '<Text aria-live="polite" />',
    '<AppText aria-live="polite" />',
    '<View aria-describedby="a" />',
    '<Card aria-current />',
  ].map((element) => ({ ...buildCase(element), errors: 1 })),
});
