import * as field from '../values/fields.js';

// What a rep types or pastes, such as crm.example.com or https://crm.example.com/app/, as one address.
function normalised(typed) {
  const [, scheme = 'https://', host, path] =
    /^(https?:\/\/)?([^/?#]*)([^?#]*)/i.exec(typed);
  return (scheme + host).toLowerCase() + path.replace(/\/app(\/.*)?$|\/+$/, '');
}

export const serverAddress = field
  .name('Server address')
  .transform(normalised)
  .refine(
    address =>
      /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d+)?(\/\S*)?$/.test(address),
    {
      error: 'Server address must look like crm.example.com',
    },
  );
