import Papa from 'papaparse';

function uploadFile(client, path, content, query) {
  return client.send({ method: 'POST', path, query, body: Buffer.from(content) });
}

export function previewImport(client, content, query) {
  return uploadFile(client, '/imports/preview', content, query);
}

export function commitImport(client, content, query) {
  return uploadFile(client, '/imports', content, query);
}

export async function downloadExport(client, name, query) {
  const bytes = await client.send({
    method: 'GET',
    path: `/exports/${name}`,
    query,
    responseType: 'bytes',
  });
  return Buffer.from(bytes).toString();
}

export async function downloadCsvRows(client, name, query) {
  return Papa.parse(await downloadExport(client, name, query), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
