export const fetchDirectory = api => api.get('/directory');
