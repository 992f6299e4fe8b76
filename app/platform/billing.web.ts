import type * as Phone from "./billing"
import { createStandInShop } from "./stand-in-shop"

export const openShop: typeof Phone.openShop = async () => createStandInShop()
