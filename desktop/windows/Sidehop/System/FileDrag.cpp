#include "FileDrag.h"

#include <ole2.h>
#include <shellapi.h>

#include <utility>

namespace Sidehop {
namespace {

FORMATETC fileListFormat = {CF_HDROP, nullptr, DVASPECT_CONTENT, -1, TYMED_HGLOBAL};

HWND targetWindow = nullptr;
FileDragHandler dragHandler;
std::vector<std::wstring> droppedPaths;

std::vector<std::wstring> ReadPaths(IDataObject *data) {
  STGMEDIUM medium{};
  if (FAILED(data->GetData(&fileListFormat, &medium))) return {};
  auto fileList = static_cast<HDROP>(medium.hGlobal);
  std::vector<std::wstring> paths(DragQueryFileW(fileList, 0xFFFFFFFF, nullptr, 0));
  for (UINT index = 0; index < paths.size(); index++) {
    UINT length = DragQueryFileW(fileList, index, nullptr, 0);
    paths[index].resize(length);
    DragQueryFileW(fileList, index, paths[index].data(), length + 1);
  }
  ReleaseStgMedium(&medium);
  return paths;
}

void ReportPosition(char const *phase, POINTL screenPoint) {
  POINT point = {screenPoint.x, screenPoint.y};
  ScreenToClient(targetWindow, &point);
  double scale = static_cast<double>(GetDpiForWindow(targetWindow)) / USER_DEFAULT_SCREEN_DPI;
  dragHandler(phase, point.x / scale, point.y / scale);
}

// Its only instance is static, so it needs no reference count.
class FileDropTarget final : public IDropTarget {
public:
  ULONG STDMETHODCALLTYPE AddRef() override { return 1; }
  ULONG STDMETHODCALLTYPE Release() override { return 1; }

  HRESULT STDMETHODCALLTYPE QueryInterface(REFIID id, void **result) override {
    bool isSupported = id == __uuidof(IUnknown) || id == __uuidof(IDropTarget);
    *result = isSupported ? this : nullptr;
    return isSupported ? S_OK : E_NOINTERFACE;
  }

  HRESULT STDMETHODCALLTYPE
  DragEnter(IDataObject *data, DWORD keyState, POINTL point, DWORD *effect) override {
    // Only a copy is accepted: after a move, the source would delete the files.
    m_effect = data->QueryGetData(&fileListFormat) == S_OK ? *effect & DROPEFFECT_COPY : 0;
    return DragOver(keyState, point, effect);
  }

  HRESULT STDMETHODCALLTYPE DragOver(DWORD, POINTL point, DWORD *effect) override {
    *effect = m_effect;
    if (m_effect != DROPEFFECT_NONE) ReportPosition("hover", point);
    return S_OK;
  }

  HRESULT STDMETHODCALLTYPE DragLeave() override {
    dragHandler("leave", 0, 0);
    return S_OK;
  }

  HRESULT STDMETHODCALLTYPE Drop(IDataObject *data, DWORD, POINTL point, DWORD *effect) override {
    *effect = m_effect;
    droppedPaths = ReadPaths(data);
    ReportPosition("drop", point);
    return S_OK;
  }

private:
  DWORD m_effect = DROPEFFECT_NONE;
};

} // namespace

void SetFileDragHandler(HWND window, FileDragHandler handler) {
  static FileDropTarget target;
  dragHandler = std::move(handler);
  if (targetWindow) return;
  targetWindow = window;
  if (SUCCEEDED(OleInitialize(nullptr))) RegisterDragDrop(window, &target);
}

void RemoveFileDragHandler() {
  dragHandler = nullptr;
}

std::vector<std::wstring> GetDroppedPaths() {
  return droppedPaths;
}

} // namespace Sidehop
