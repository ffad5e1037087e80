import { createContext, use } from 'react';

/**
 * The device, as the app sees it. The entry point hands these in.
 *
 *   serverUrl                the server that the build names
 *   allowsPlainHttp          whether a server off loopback may go without HTTPS
 *   visitServer(url)         only where the app cannot talk to another server itself
 *   storage                  getItem, setItem, removeItem, keys(), and onChange(cb) for other tabs' writes
 *   sessionToken             read(), write(token), remove()
 *   exclusively(name, work)  runs work while no other tab runs work of that name
 *   onConnectivity(cb)       the system's view of the network
 *   onWake(cb)               the app is back in front; only where the system stops it meanwhile
 *   connectSocket(url, options), httpAdapter    Socket.IO's client, and optionally an axios adapter
 *   files                    open({ http, path, fileName, mimeType, toShare, onProgress(bytes) }),
 *                            clearDownloads(), readAsset(asset) for a bundled file as a data: address
 *   openLink(url), copyText(text), newId(), deviceTimeZone()
 *   keepAppFiles()           only where the app itself comes from the server
 *   GestureRoot              the view around the app, and around each modal's content
 *   DragDown                 a view to pull: { enabled, startDistance, onMove(distance), onEnd(distance, speed) }
 *   HtmlFrame                draws a mail's page: { page, fonts, styles, title, onTap }. `styles` are CSS
 *                            texts by name, added without a reload. `onTap` gets the attributes of a link or image
 *   pickFiles(kind)          the system's picker of 'files' or 'photos'
 *   keptFiles                picked files until they are sent: keep(id, picked), bodyOf(id), remove(id), ids()
 *   onFileDrop({ onHover, onDrop })    only where files can be dragged in
 *   askBeforeUnload()        has a reload or the closing of the tab confirmed; only in a browser
 *   shownPath()              the path in the address bar; only in a browser
 *   onShortcut(cb, options)  single key presses outside fields and dialogs; only where there is a keyboard
 *   hasMouse                 true where there is hover, and so most likely a keyboard with Shift+Enter
 *   pushChannel              optional PushChannel: register(session), onNotification(cb)
 *
 * Whatever subscribes or registers returns the function that undoes it.
 */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
