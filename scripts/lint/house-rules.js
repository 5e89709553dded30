// The project's own rules, as options for ESLint's no-restricted-* rules.

const imports = (regex, message, more) => ({ regex, message, ...more });
const DIRECTION = 'Imports run one way: app -> contract <- server.';
const workspace = names => `^(@shop/(${names})|(\\.\\./)+(${names})/src)(/|$)`;

export const notFromApp = imports(workspace('app'), DIRECTION);
export const notFromServer = imports(workspace('server'), DIRECTION);
export const contractByName = imports(
  '^(@shop/contract/|(\\.\\./)+contract/src)',
  "Import from '@shop/contract'.",
);
export const noInputOutput = imports(
  '^(node:|react|axios$|fastify|kysely|pg$)',
  'The contract has no React and no I/O.',
);
export const noWholeLibraries = imports(
  '^(lucide-react-native|date-fns|date-fns/locale|lodash)$',
  'Metro does not tree-shake: import the one module that you need.',
  { allowTypeImports: true },
);
export const noScreens = imports(
  '^(\\.\\./)+screens/',
  'Screens import services and the kit, never the other way.',
);

const HTTP = 'Only src/services talks to a server.';
export const noHttpLibrary = imports('^axios', HTTP);
export const noHttpGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(name => ({
  name,
  message: HTTP,
}));

const HERMES = 'Hermes lacks this, though Node and Chromium have it.';
const lacking = (object, ...names) =>
  names.map(property => ({ object, property, message: HERMES }));
export const notInHermes = [
  ...lacking(undefined, 'toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'formatRange'),
  ...lacking('Intl', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'),
  ...lacking('Intl', 'DurationFormat', 'supportedValuesOf', 'PluralRules'),
  ...lacking('Object', 'groupBy'),
  ...lacking('Map', 'groupBy'),
  ...lacking('Array', 'fromAsync'),
];
export const notOnPhones = [
  ...['structuredClone', 'crypto', 'Buffer', 'TextDecoder'].map(name => ({
    name,
    message: HERMES,
  })),
  ...['document', 'localStorage', 'sessionStorage', 'location', 'history'].map(name => ({
    name,
    message: 'Only a browser has this. Put it in a .web twin.',
  })),
  { name: 'URL', message: "React Native's URL is partial, and does not parse custom schemes." },
];

const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const NAMES_A_COLOUR = '/^(color|.*Color|fill|stroke)$/';
const NAMED_COLOUR =
  'Literal[value=/(white|black|gr[ae]y|silver|red|green|blue|yellow|orange|pink|purple|brown)$/]';
export const noColourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `Property[key.name=${NAMES_A_COLOUR}] > ${NAMED_COLOUR}`,
  `JSXAttribute[name.name=${NAMES_A_COLOUR}] > ${NAMED_COLOUR}`,
].map(selector => ({ selector, message: 'Take colours from the theme.' }));

const WORDS = '/[A-Za-z]{2}/';
const SPOKEN_PROP =
  'JSXAttribute[name.name=/^(label|title|placeholder|hint|message|alt|aria-label|accessibility(Label|Hint)|.+Label)$/]';
const SHOWN = `:matches(JSXElement, JSXFragment, ${SPOKEN_PROP}) > JSXExpressionContainer`;
export const noLiteralWording = [
  `JSXText[value=${WORDS}]`,
  `${SPOKEN_PROP} > Literal[value=${WORDS}]`,
  `${SHOWN} > Literal[value=${WORDS}]`,
  `${SHOWN} > :matches(ConditionalExpression, LogicalExpression) > Literal[value=${WORDS}]`,
  `${SHOWN} > TemplateLiteral > TemplateElement[value.cooked=${WORDS}]`,
].map(selector => ({ selector, message: 'Take wording from the translation files.' }));

const EXPORTED = ':matches(ExportNamedDeclaration, ExportDefaultDeclaration)';
const UNTYPED = ':function:not([returnType])';
export const noInferredReturns = [
  `${EXPORTED} > ${UNTYPED}`,
  `${EXPORTED} > VariableDeclaration > VariableDeclarator:not([id.typeAnnotation]) > ${UNTYPED}`,
].map(selector => ({ selector, message: 'An exported function states its return type.' }));
