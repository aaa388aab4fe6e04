import { pressButton, pressControl, renderApp, type RenderOptions } from './renderApp';
import { FakeServer } from '../fakeServer/FakeServer';
import { buildCompletedRun, buildReportResult } from '../fakeServer/reports';
import type { RouteHandler } from '../fakeServer/types';

export const GET_RUN = 'GET /report-runs/:id';
export const COMPLETED_RUN = buildCompletedRun(buildReportResult());

interface ReportOptions extends Pick<RenderOptions, 'services'> {
  title?: RegExp;
  getRun?: RouteHandler;
}

/** Renders the app and opens a report, whose run `getRun` answers. */
export async function openReport({
  title = /Top products/,
  getRun = () => COMPLETED_RUN,
  services,
}: ReportOptions = {}): ReturnType<typeof renderApp> {
  const server = new FakeServer();
  server.setHandler(GET_RUN, getRun);
  const app = await renderApp({ server, services });
  await pressControl('tab', 'Reports');
  await pressButton(title);
  return app;
}
