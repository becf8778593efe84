import { createReadStream } from 'node:fs';
import { z } from 'zod';
import type { Server } from '../../http/server';
import { PUBLIC_READ_OPTIONS } from '../requests';

const fontFileSchema = z.enum(['poppins-700.ttf', 'montserrat-600.ttf', 'outfit-400.ttf']);

const FONT_PATHS: Record<z.output<typeof fontFileSchema>, string> = {
  'poppins-700.ttf': require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf'),
  'montserrat-600.ttf':
    require.resolve('@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf'),
  'outfit-400.ttf': require.resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
};

export function registerFontRoute(server: Server): void {
  server.get(
    '/fonts/:file',
    {
      ...PUBLIC_READ_OPTIONS,
      schema: {
        summary: 'Get a font of the booking page.',
        params: z.object({ file: fontFileSchema }),
      },
    },
    (request, reply) =>
      reply
        .type('font/ttf')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(createReadStream(FONT_PATHS[request.params.file])),
  );
}
