import { exportWebApp, serveWebApp } from './webExport';

exportWebApp();
serveWebApp(Number(process.env.WEB_PORT));
