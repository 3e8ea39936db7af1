import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { product } from '../../domain/company/masters.js';
import { changeProduct, listProducts, saveProduct } from './products.js';

export default [
  {
    method: 'GET',
    url: '/admin/products',
    summary: 'List the products',
    roles: ['admin'],
    handler: ({ tx }) => listProducts(tx),
  },
  {
    method: 'POST',
    url: '/admin/products',
    summary: 'Create a product',
    roles: ['admin'],
    body: product,
    handler: ({ tx, body }) => saveProduct(tx, null, body),
  },
  {
    method: 'PUT',
    url: '/admin/products/:id',
    summary: 'Change a product; a new price applies from now on',
    roles: ['admin'],
    params: z.object({ id: field.id() }),
    body: product,
    handler: ({ tx, params, body }) => saveProduct(tx, params.id, body),
  },
  {
    method: 'PATCH',
    url: '/admin/products/:id',
    summary: 'Change some fields of a product',
    roles: ['admin'],
    params: z.object({ id: field.id() }),
    body: field.changeOf(product),
    handler: ({ tx, params, body }) => changeProduct(tx, params.id, body),
  },
];
