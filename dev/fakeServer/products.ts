import { FIXTURE_TIME } from './businesses';
import type { RouteTable } from './types';
import type {
  PriceChangeItem,
  PriceChangeRequest,
  ProductItem,
  ProductPage,
} from '../../src/api/generated';

export const OLIVE_OIL_BARCODE = '2001234567893';

export const oliveOil: ProductItem = {
  id: 'product-oil',
  sku: 'DEL-101',
  barcode: OLIVE_OIL_BARCODE,
  name: 'Olive oil 500 ml',
  category: 'Pantry',
  price: '9.90',
  cost: '6.10',
  taxRate: '9',
  currency: 'EUR',
};

const lemonTart: ProductItem = {
  ...oliveOil,
  id: 'product-tart',
  sku: 'RES-110',
  barcode: null,
  name: 'Lemon tart',
  category: 'Desserts',
  price: '9.50',
  cost: '2.20',
};

export function createProductsRoutes(): RouteTable {
  let products = [lemonTart, oliveOil];
  return {
    'GET /products': ({ params: { barcode, search = '' } }): ProductPage => ({
      items: products.filter((product) =>
        barcode
          ? product.barcode === barcode
          : product.name.toLowerCase().includes(search.toLowerCase()),
      ),
      nextCursor: null,
    }),
    'POST /prices': ({ body }): PriceChangeItem => {
      const change = body as PriceChangeRequest;
      products = products.map((product) =>
        product.id === change.productId ? { ...product, price: change.newPrice } : product,
      );
      return { ...change, id: 'price-change', at: FIXTURE_TIME, status: 'applied' };
    },
  };
}
