import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Badge, RowCard } from "app/components/layout/surfaces"
import { describeError } from "app/i18n/describe"
import { dotted, formatStock } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readCatalogue } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import { type TabProps, useStack } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import type { Product } from "app/rules/records"
import { stockLevel } from "app/rules/shelf/stock"
import { TabPage } from "app/screens/shared/pages"
import { RowList } from "app/screens/shared/row-list"
import { bringBackProduct } from "app/services/shelf"
import { colours } from "app/theme/tokens"

export function ShelfTab({ navigation }: TabProps<"Shelf">): ReactElement {
  const { data: catalogue, ...pending } = useQuery(readCatalogue)
  const data = catalogue && [...catalogue.products.values()]
  const add = () => navigation.navigate("ProductEditor", { id: newId() })
  return (
    <TabPage fixed title={t("tab.Shelf")} add={{ label: t("shelf.add"), onPress: add }}>
      <RowList
        data={data && [...data].sort((a, b) => Number(a.archived) - Number(b.archived))}
        keyExtractor={({ id }) => id}
        header={!data && <Pending {...pending} />}
        renderRow={(product) => <ProductRow product={product} />}
        footer={
          data?.length === 0 && (
            <NothingHere
              icon="inventory-2"
              title={t("shelf.emptyTitle")}
              body={t("shelf.emptyBody")}
            />
          )
        }
      />
    </TabPage>
  )
}

function ProductRow({ product }: { product: Product }): ReactElement {
  const { id, name, archived } = product
  const { diary } = useAppStore()
  const navigation = useStack()
  const { toast } = useDialogs()
  const level = archived ? "enough" : stockLevel(product)
  const bringBack = () => bringBackProduct(diary, id).catch((error) => toast(describeError(error)))
  return (
    <RowCard
      testID="product-row"
      leading={<Badge icon={archived ? "archive" : "science"} colour={colours.indigo} />}
      title={name}
      detail={dotted(archived && t("state.archived"), product.brand, formatStock(product))}
      alert={level === "enough" ? undefined : t(`shelf.${level}`)}
      onPress={() => navigation.navigate("ProductEditor", { id })}
      trailing={
        archived ? (
          <ActionButton
            preset="plain"
            style={$adjust}
            label={t("action.bringBack")}
            aria-label={t("action.bringBackNamed", { name })}
            onPress={bringBack}
          />
        ) : (
          <ActionButton
            preset="plain"
            style={$adjust}
            label={t("shelf.adjustBrief")}
            aria-label={t("shelf.adjust")}
            accessibilityHint={name}
            onPress={() => navigation.navigate("AdjustStock", { id })}
          />
        )
      }
    />
  )
}

const $adjust: ViewStyle = { alignSelf: "stretch" }
