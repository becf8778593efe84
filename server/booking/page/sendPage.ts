import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { FastifyReply } from 'fastify';
import kebabCase from 'lodash/kebabCase';
import { ACCENTS, createColors } from '../../../domain/brand/colors';
import { createMarkSvg } from '../../../domain/brand/mark';
import { describeSession, describeTimeZone } from '../sessionText';
import { renderView, VIEWS_DIRECTORY } from '../views';
import { groupOffersByDay } from './offerCards';
import { EMPTY_FORM, type Page } from './page';

function formatColorVariables(isDark: boolean): string {
  const declarations = Object.entries(createColors(isDark, 'indigo')).map(
    ([name, value]) => `--${kebabCase(name)}:${value}`,
  );
  return `:root{${declarations.join(';')}}`;
}

// Inline, so that a poor connection shows the whole page after one request.
const ASSETS = {
  styles: [
    formatColorVariables(false),
    `@media (prefers-color-scheme:dark){${formatColorVariables(true)}}`,
    ...['base.css', 'components.css'].map((file) =>
      readFileSync(path.join(VIEWS_DIRECTORY, 'page', file), 'utf8'),
    ),
  ].join('\n'),
  markSvg: createMarkSvg('currentColor'),
  faviconUrl: `data:image/svg+xml,${encodeURIComponent(createMarkSvg(ACCENTS.indigo.fill))}`,
};

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { status = 200, studio, session, offers = [], form = EMPTY_FORM, links = [] } = page;
  const html = renderView('page/page', {
    ...page,
    ...ASSETS,
    form,
    links,
    timeZoneName: studio && describeTimeZone(studio.timeZone),
    sessionText: studio && session && describeSession(session, studio),
    days: studio ? groupOffersByDay(offers, studio) : [],
  });
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(html);
}
