package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

var (
	red  = color.RGBA{R: 255, A: 255}
	blue = color.RGBA{B: 255, A: 255}
)

func TestUploadAppliesOrientation(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodeRotatedPhotoWithLocation(t)))

	assert.Equal(t, []int{300, 400}, []int{stored.Width, stored.Height})
	// Orientation 6 turns the image clockwise, which moves the red corner to the top right.
	upright := downloadImage(t, user, stored.URL)
	assertColor(t, red, upright.At(290, 10))
	assertColor(t, blue, upright.At(10, 10))
}

func TestUploadStripsMetadata(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodeRotatedPhotoWithLocation(t)))

	for _, url := range []string{stored.URL, stored.ThumbnailURL} {
		response := user.Get(url)
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), "Exif")
	}
}

func TestUploadAcceptsWebP(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	content, err := os.ReadFile("testdata/red_corner.webp")
	require.NoError(t, err)

	stored := testserver.Decode[api.Image](user.Upload("/media", content))

	assertColor(t, red, downloadImage(t, user, stored.URL).At(10, 10))
}

func TestUploadDrawsTransparencyOnWhite(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)))))

	assertColor(t, color.White, downloadImage(t, user, stored.URL).At(4, 4))
}

func TestUploadShrinksImageAndThumbnail(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()

	stored := testserver.Decode[api.Image](user.Upload("/media", encodePNG(t, image.NewGray(image.Rect(0, 0, 4096, 128)))))

	assert.Equal(t, image.Pt(2048, 64), downloadImage(t, user, stored.URL).Bounds().Size())
	assert.Equal(t, image.Pt(720, 22), downloadImage(t, user, stored.ThumbnailURL).Bounds().Size())
}

func TestUploadRefusalNamesCause(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	photo := encodeRotatedPhotoWithLocation(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, testCase := range []struct {
		content        []byte
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{animation.Bytes(), http.StatusUnsupportedMediaType, api.ErrorCodeImageFormatUnsupported},
		{[]byte("<svg></svg>"), http.StatusUnsupportedMediaType, api.ErrorCodeImageFormatUnsupported},
		{nil, http.StatusUnsupportedMediaType, api.ErrorCodeImageFormatUnsupported},
		{photo[:len(photo)/2], http.StatusBadRequest, api.ErrorCodeImageCorrupt},
		{encodePNGDeclaring(t, 20_000, 20_000), http.StatusBadRequest, api.ErrorCodeImageTooManyPixels},
		{encodePNGDeclaring(t, 1, 60_000_000), http.StatusBadRequest, api.ErrorCodeImageTooManyPixels},
		{slices.Concat(photo, make([]byte, 10<<20)), http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge},
	} {
		user.Upload("/media", testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestRepeatedUploadReturnsFirstImage(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser()
	path, photo := "/media?id="+uuid.NewString(), encodeRotatedPhotoWithLocation(t)
	expected := testserver.Decode[api.Image](user.Upload(path, photo))

	assert.Equal(t, expected, testserver.Decode[api.Image](user.Upload(path, photo)))
}

func TestUploadRefusesAnotherUsersID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	taken := server.CreateUser().UploadImage()

	response := server.CreateUser().Upload("/media?id="+taken.ID.String(), encodeRotatedPhotoWithLocation(t))

	response.RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

// encodeRotatedPhotoWithLocation returns a blue 400 × 300 JPEG with a red top left corner, EXIF
// orientation 6 and a GPS tag.
func encodeRotatedPhotoWithLocation(t *testing.T) []byte {
	photo := image.NewRGBA(image.Rect(0, 0, 400, 300))
	draw.Draw(photo, photo.Bounds(), image.NewUniform(blue), image.Point{}, draw.Src)
	draw.Draw(photo, image.Rect(0, 0, 200, 150), image.NewUniform(red), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))

	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x02" + // The first directory has two tags.
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // Orientation: 6.
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + // The GPS directory is at offset 38.
		"\x00\x00\x00\x00" +
		"\x00\x01" + // The GPS directory has one tag.
		"\x00\x01\x00\x02\x00\x00\x00\x02N\x00\x00\x00" + // GPSLatitudeRef: N.
		"\x00\x00\x00\x00"
	return insertJPEGSegment(encoded.Bytes(), exifMarker, exif)
}

// encodePNGDeclaring returns a one-pixel PNG whose header declares another size.
func encodePNGDeclaring(t *testing.T, width, height uint32) []byte {
	encoded := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(encoded[16:], width)
	binary.BigEndian.PutUint32(encoded[20:], height)
	binary.BigEndian.PutUint32(encoded[29:], crc32.ChecksumIEEE(encoded[12:29]))
	return encoded
}

func encodePNG(t *testing.T, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func downloadImage(t *testing.T, user *testserver.Client, url string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(user.Get(url).Body))
	require.NoError(t, err)
	return decoded
}

func assertColor(t *testing.T, expected, actual color.Color) {
	t.Helper()
	listChannels := func(value color.Color) []uint8 {
		converted := color.RGBAModel.Convert(value).(color.RGBA)
		return []uint8{converted.R, converted.G, converted.B}
	}
	assert.InDeltaSlice(t, listChannels(expected), listChannels(actual), 24)
}
