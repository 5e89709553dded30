import { slugOf } from '@shop/contract';
import groupBy from 'lodash/groupBy.js';
import type { Db } from '../../db/database';

export interface Category {
  slug: string;
  name: string;
  parentSlug: string | null;
  position: number;
}

export class CategoryTree {
  private readonly bySlug: Map<string, Category>;
  private readonly byName = new Map<string, Category>();
  /** The nodes that `place` has made. */
  readonly added: Category[] = [];

  constructor(categories: Category[]) {
    this.bySlug = new Map(categories.map(category => [category.slug, category]));
    for (const category of categories) this.byName.set(nameKey(category), category);
  }

  /** From the top of the tree down to this node. Empty for a product without a category. */
  pathTo(slug: string | null): Category[] {
    const category = this.bySlug.get(slug ?? '');
    return category ? [...this.pathTo(category.parentSlug), category] : [];
  }

  /** Each parent before its children. */
  inOrder(): Category[] {
    const children = new Map(
      Object.entries(groupBy([...this.bySlug.values()], ({ parentSlug }) => parentSlug ?? '')),
    );
    const under = (slug: string): Category[] =>
      (children.get(slug) ?? []).flatMap(child => [child, ...under(child.slug)]);
    return under('');
  }

  /** The slug at the end of a path of names, making the nodes that are missing. */
  place(names: readonly string[]): string {
    let parentSlug: string | null = null;
    for (const name of names) {
      const known: Category | undefined = this.byName.get(nameKey({ name, parentSlug }));
      parentSlug = (known ?? this.add(name, parentSlug)).slug;
    }
    return parentSlug ?? '';
  }

  private add(name: string, parentSlug: string | null): Category {
    const plain = slugOf(name) || 'category';
    let slug = this.bySlug.has(plain) && parentSlug ? `${parentSlug}-${plain}` : plain;
    for (let copy = 2; this.bySlug.has(slug); copy++) slug = `${plain}-${copy}`;
    const category = { slug, name, parentSlug, position: this.bySlug.size };
    this.bySlug.set(slug, category);
    this.byName.set(nameKey(category), category);
    this.added.push(category);
    return category;
  }
}

const nameKey = ({ name, parentSlug }: Pick<Category, 'name' | 'parentSlug'>): string =>
  `${parentSlug ?? ''}/${slugOf(name) || name}`;

export async function readCategoryTree(db: Db, region: string): Promise<CategoryTree> {
  return new CategoryTree(
    await db
      .selectFrom('categories')
      .select(['slug', 'name', 'parentSlug', 'position'])
      .where('region', '=', region)
      .orderBy('position')
      .execute(),
  );
}
