import * as z from 'zod';

// The server's Content-Security-Policy forbids `new Function`, which zod tries when a schema is created.
z.config({ jitless: true });
