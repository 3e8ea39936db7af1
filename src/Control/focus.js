// A phone has no Tab key.
export function takeFocus() {}

export function focusFirstControl() {}

export function showStart() {}
