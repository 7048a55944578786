import calendar from './calendar.json';
import chat from './chat.json';
import explanation from './explanation.json';
import forms from './forms.json';
import glossary from './glossary.json';
import items from './items.json';
import kinds from './kinds.json';
import links from './links.json';
import rights from './rights.json';
import status from './status.json';

export default { calendar, chat, explanation, forms, glossary, items, kinds, links, rights, status };
