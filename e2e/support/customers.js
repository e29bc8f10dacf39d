/** Returns the first customer that the search `searchText` finds. */
export async function findCustomer(api, searchText) {
  const { items } = await api.get('/customers', { q: searchText });
  return items[0];
}
