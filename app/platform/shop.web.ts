import type * as Phone from "./shop"
import { createStandInShop } from "./stand-in-shop"

export const openShop: typeof Phone.openShop = async () => createStandInShop()
