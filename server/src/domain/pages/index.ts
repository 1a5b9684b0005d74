export { markup, type Markup } from './markup';
export { sendGonePage, sendPage, SITE_NAME, type WebPage } from './page';
