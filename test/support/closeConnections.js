import { deleteApp, getApps } from 'firebase-admin/app';

// Each test file has its own module registry, and so its own Firebase app.
afterAll(() => Promise.all(getApps().map(deleteApp)));
