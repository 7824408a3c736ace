#include "pch.h"

#include "Thumbnails.h"

#include <winrt/Windows.Security.Cryptography.h>
#include <winrt/Windows.Storage.FileProperties.h>
#include <winrt/Windows.Storage.Streams.h>
#include <winrt/Windows.Storage.h>

namespace Sidehop {

namespace FileProperties = winrt::Windows::Storage::FileProperties;
namespace Streams = winrt::Windows::Storage::Streams;
using winrt::Windows::Foundation::IAsyncOperation;
using winrt::Windows::Security::Cryptography::CryptographicBuffer;
using winrt::Windows::Storage::StorageFile;

IAsyncOperation<winrt::hstring> LoadThumbnail(std::wstring path, uint32_t pixelSize) {
  co_await winrt::resume_background();
  StorageFile file = co_await StorageFile::GetFileFromPathAsync(path);
  auto thumbnail = co_await file.GetThumbnailAsync(
      FileProperties::ThumbnailMode::SingleItem, pixelSize,
      FileProperties::ThumbnailOptions::ResizeThumbnail);
  // For a file that it cannot decode, the system returns the icon of the file's type.
  if (!thumbnail || thumbnail.Type() != FileProperties::ThumbnailType::Image) {
    throw winrt::hresult_error(E_FAIL, L"The file has no thumbnail");
  }

  Streams::Buffer buffer(static_cast<uint32_t>(thumbnail.Size()));
  auto bytes =
      co_await thumbnail.ReadAsync(buffer, buffer.Capacity(), Streams::InputStreamOptions::None);
  co_return L"data:" + thumbnail.ContentType() + L";base64," +
      CryptographicBuffer::EncodeToBase64String(bytes);
}

} // namespace Sidehop
