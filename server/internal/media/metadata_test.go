package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

const (
	tiffHeader        = "MM\x00\x2a\x00\x00\x00\x08"
	rotationEntry     = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	rotatedTIFF       = tiffHeader + "\x00\x01" + rotationEntry + "\x00\x00\x00\x00"
	exifMarker        = 0xe1
	profileMarker     = 0xe2
	profileIdentifier = "ICC_PROFILE\x00\x01\x01"
)

var orange = color.RGBA{R: 200, G: 100, B: 50, A: 255}

func TestUploadAppliesOrientationDespiteCorruptExif(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	for name, tiff := range map[string]string{
		"an entry without a value": tiffHeader + "\x00\x02" + "\x01\x0e\x00\x02\x00\x00\x00\x00\x00\x00\x00\x00" + rotationEntry + "\x00\x00\x00\x00",
		"a cycle of directories":   tiffHeader + "\x00\x01" + rotationEntry + "\x00\x00\x00\x1a" + "\x00\x00\x00\x00\x00\x08",
	} {
		stored := testserver.Decode[api.Image](user.Upload("/media", encodeJPEGWithSegment(t, exifMarker, "Exif\x00\x00"+tiff)))

		assert.Equal(t, image.Pt(16, 32), image.Pt(stored.Width, stored.Height), name)
	}
}

func TestUploadAppliesOrientationOfPNG(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	encoded, content := encodePNG(t, image.NewGray(image.Rect(0, 0, 32, 16))), []byte("eXIf"+rotatedTIFF)
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(rotatedTIFF))), binary.BigEndian.AppendUint32(content, crc32.ChecksumIEEE(content)))
	const headerLength = 33

	stored := testserver.Decode[api.Image](user.Upload("/media", slices.Insert(encoded, headerLength, chunk...)))

	assert.Equal(t, image.Pt(16, 32), image.Pt(stored.Width, stored.Height))
}

func TestUploadAppliesOrientationOfWebP(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	encoded, err := os.ReadFile("testdata/red_corner.webp")
	require.NoError(t, err)
	encoded = slices.Concat(encoded, binary.LittleEndian.AppendUint32([]byte("EXIF"), uint32(len(rotatedTIFF))), []byte(rotatedTIFF))
	binary.LittleEndian.PutUint32(encoded[4:], uint32(len(encoded)-8))

	stored := testserver.Decode[api.Image](user.Upload("/media", encoded))

	assertColor(t, red, downloadImage(t, user, stored.URL).At(stored.Width-10, 10))
}

func TestUploadConvertsDisplayP3ToSRGB(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodeJPEGWithSegment(t, profileMarker, profileIdentifier+"Display P3")))

	actual := color.RGBAModel.Convert(downloadImage(t, user, stored.URL).At(8, 8)).(color.RGBA)
	assert.InDeltaSlice(t, []uint8{215, 93, 31}, []uint8{actual.R, actual.G, actual.B}, 5)
}

func TestUploadIgnoresCorruptColorProfile(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodeJPEGWithSegment(t, profileMarker, profileIdentifier+"truncated")))

	assertColor(t, orange, downloadImage(t, user, stored.URL).At(8, 8))
}

// encodeJPEGWithSegment returns an orange 32 × 16 JPEG that starts with the given segment.
func encodeJPEGWithSegment(t *testing.T, marker byte, content string) []byte {
	photo := image.NewRGBA(image.Rect(0, 0, 32, 16))
	draw.Draw(photo, photo.Bounds(), image.NewUniform(orange), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	return insertJPEGSegment(encoded.Bytes(), marker, content)
}

func insertJPEGSegment(encoded []byte, marker byte, content string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xff, marker}, uint16(len(content)+2))
	return slices.Concat(encoded[:2], header, []byte(content), encoded[2:])
}
