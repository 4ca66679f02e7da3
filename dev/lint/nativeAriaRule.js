const STATE_NAMES = ['busy', 'checked', 'disabled', 'expanded', 'selected'];
const TEXT_NAMES = [...STATE_NAMES, 'hidden', 'label'];
const VIEW_NAMES = [
  ...TEXT_NAMES,
  'labelledby',
  'live',
  'valuemax',
  'valuemin',
  'valuenow',
  'valuetext',
];

/** Native views ignore `aria-*`. These components translate these names in JavaScript. */
const TRANSLATED_NAMES = {
  View: VIEW_NAMES,
  'Animated.View': VIEW_NAMES,
  Pressable: VIEW_NAMES,
  Text: TEXT_NAMES,
  TextInput: TEXT_NAMES,
  Ionicons: TEXT_NAMES,
  AppText: TEXT_NAMES,
  AppTextInput: TEXT_NAMES,
  StatusText: TEXT_NAMES,
  AppList: [],
  FormScrollView: [],
};

/** Attributes for browsers, each with the prop that must accompany it for phones. */
const NATIVE_COUNTERPARTS = { 'aria-current': 'accessibilityState', 'aria-level': 'role' };

/** Rejects an `aria-*` prop that works in the browser preview but reaches no native screen reader. */
module.exports = {
  meta: {
    type: 'problem',
    messages: {
      ignored:
        '{{attribute}} on {{element}} reaches no native screen reader. Use an accessibility* prop, or StatusText for aria-live.',
      missingCounterpart: '{{attribute}} reaches no native screen reader. Add {{counterpart}}.',
    },
  },
  create(context) {
    const packageImportNames = new Set();

    /** The app's other components pass their props to a `View` or `Pressable`. */
    function getTranslatedNames(element) {
      const isFromPackage = packageImportNames.has(element.split('.')[0]);
      return TRANSLATED_NAMES[element] ?? (isFromPackage ? [] : VIEW_NAMES);
    }

    return {
      ImportDeclaration({ source, specifiers }) {
        if (source.value.startsWith('.')) return;
        for (const { local } of specifiers) packageImportNames.add(local.name);
      },
      'JSXAttribute[name.name=/^aria-/]'(node) {
        const attribute = node.name.name;
        const element = context.sourceCode.getText(node.parent.name);
        const counterpart = NATIVE_COUNTERPARTS[attribute];
        const isValid = counterpart
          ? node.parent.attributes.some(({ name }) => name?.name === counterpart)
          : getTranslatedNames(element).includes(attribute.replace('aria-', ''));
        if (isValid) return;
        const messageId = counterpart ? 'missingCounterpart' : 'ignored';
        context.report({ node, messageId, data: { attribute, element, counterpart } });
      },
    };
  },
};
